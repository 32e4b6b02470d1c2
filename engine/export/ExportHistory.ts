import { z } from 'zod';

import { AppError, type ErrorCode, hasErrorCode } from '../errors/AppError';
import type { FileSystem } from '../files/FileSystem';
import { joinPath } from '../files/paths';
import { readStateFile, writeStateFile } from '../files/stateFile';
import { errorMessages } from '../locales/errorMessages';
import { createId } from '../project/primitives';
import type { Builder, ExportRequest } from './Builder';
import { EXPORT_FILE_TYPES, EXPORT_FORMATS, toFileStem } from './exportFormats';

export const MAX_JOB_COUNT = 10;
const INDEX_FILE_NAME = 'jobs.json';

const errorCodeSchema = z.custom<ErrorCode>(
  (code) => typeof code === 'string' && code in errorMessages,
);

const exportJobSchema = z.object({
  id: z.string(),
  format: z.enum(EXPORT_FORMATS),
  fileName: z.string(),
  /** Milliseconds since the epoch. */
  createdAt: z.number(),
  sizeBytes: z.number(),
  /** Null if the job is done. A failed job has no file. */
  error: z
    .object({
      code: errorCodeSchema,
      parameters: z.record(z.string(), z.union([z.string(), z.number()])),
    })
    .nullable(),
});
export type ExportJob = z.infer<typeof exportJobSchema>;

/** A project's last exports and their files, in its device-local directory. */
export class ExportHistory {
  private readonly directory: string;

  constructor(
    private readonly fileSystem: FileSystem,
    localDirectory: string,
  ) {
    this.directory = joinPath(localDirectory, 'exports');
  }

  /** Lists the newest job first. */
  async listJobs(): Promise<ExportJob[]> {
    return (
      (await readStateFile(
        this.fileSystem,
        joinPath(this.directory, INDEX_FILE_NAME),
        z.array(exportJobSchema),
      )) ?? []
    );
  }

  getOutputPath(job: ExportJob): string {
    return joinPath(this.directory, job.id, job.fileName);
  }

  /** Builds an export and records it, also if it fails. A cancelled export is not recorded. */
  async runJob(builder: Builder, request: Omit<ExportRequest, 'outputPath'>): Promise<ExportJob> {
    const { format, reader } = request;
    const fileName = toFileStem(reader.getProject().name) + EXPORT_FILE_TYPES[format].suffix;
    const job: ExportJob = {
      id: createId(),
      format,
      fileName,
      createdAt: Date.now(),
      sizeBytes: 0,
      error: null,
    };
    const outputPath = this.getOutputPath(job);
    const previousJobs = await this.listJobs();
    try {
      await this.fileSystem.makeDirectory(joinPath(this.directory, job.id));
      await builder.build({ ...request, outputPath });
    } catch (error) {
      const { code, parameters } = error instanceof AppError ? error : new AppError('unexpected');
      await this.keepJobs(
        hasErrorCode(error, 'cancelled')
          ? previousJobs
          : [{ ...job, error: { code, parameters } }, ...previousJobs],
      );
      throw error;
    }
    const doneJob = {
      ...job,
      sizeBytes: (await this.fileSystem.getStatus(outputPath))?.sizeBytes ?? 0,
    };
    await this.keepJobs([doneJob, ...previousJobs]);
    return doneJob;
  }

  async removeJob(jobId: string): Promise<void> {
    await this.keepJobs((await this.listJobs()).filter(({ id }) => id !== jobId));
  }

  /** Removes every other file, including what a killed export left behind. */
  private async keepJobs(jobs: ExportJob[]): Promise<void> {
    const keptJobs = jobs.slice(0, MAX_JOB_COUNT);
    await writeStateFile(this.fileSystem, joinPath(this.directory, INDEX_FILE_NAME), keptJobs);
    for (const { name, isDirectory } of await this.fileSystem.listDirectory(this.directory)) {
      if (isDirectory && !keptJobs.some(({ id, error }) => id === name && !error))
        await this.fileSystem.remove(joinPath(this.directory, name));
    }
  }
}
