import { AppError } from '@glowsmith/engine/errors/AppError';
import { describeError } from '@glowsmith/engine/errors/describeError';
import { Command } from 'commander';

// Each command's module loads when it runs, so that a command starts without the others' libraries.
const program = new Command('glowsmith').description(
  'Commands over a Glowsmith project directory.',
);

program
  .command('list-templates')
  .description('print the project templates as JSON')
  .action(async () => (await import('./commands/listTemplates')).listTemplates());

program
  .command('create-project')
  .description('create a project from a template')
  .argument('<directory>')
  .requiredOption('--template <key>', 'a key from list-templates')
  .option('--script-mode <mode>', 'blocks, csharp, java or cpp')
  .action(async (directory, options) =>
    (await import('./commands/createProject')).createProject(directory, options),
  );

program
  .command('check-project')
  .description('validate and compile a project')
  .argument('<directory>')
  .action(async (directory) => (await import('./commands/checkProject')).checkProject(directory));

program
  .command('simulate-project')
  .description('run a project without a display and print its final state as JSON')
  .argument('<directory>')
  .requiredOption('--frames <count>', 'the number of frames to run, at 60 a second')
  .option('--input <replay.json>', 'recorded input to replay')
  .action(async (directory, options) =>
    (await import('./commands/simulateProject')).simulateProject(directory, options),
  );

program
  .command('inspect-asset')
  .description('run the importer on a file and print what it found as JSON')
  .argument('<file>')
  .action(async (file) => (await import('./commands/inspectAsset')).inspectAsset(file));

program
  .command('run-script')
  .description('compile and run a C#, Java or C++ console program')
  .argument('<file>')
  .action(async (file) => (await import('./commands/runScript')).runScript(file));

program
  .command('export-project')
  .description('export a project; an APK or AAB reads KEYSTORE_PASSWORD and KEY_PASSWORD')
  .argument('<directory>')
  .requiredOption('--format <format>', 'project-zip, web-zip, apk, aab or desktop')
  .requiredOption('--output <file>')
  .option('--keystore <file>', 'a PKCS#12 or JKS file, for an APK or AAB')
  .option('--key-alias <alias>', 'needed only if the keystore has several keys')
  .action(async (directory, options) =>
    (await import('./commands/exportProject')).exportProject(directory, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof AppError ? describeError(error, 'en') : (error as Error).message);
  process.exitCode = 1;
}
