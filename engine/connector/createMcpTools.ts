import type { Conversation } from '../assistant/Conversation';
import type { ToolContext } from '../assistant/tools/projectTools';
import { listToolDefinitions, runTool, TOOL_INSTRUCTIONS } from '../assistant/tools/projectTools';
import type { McpTools } from './handleMcpRequest';

export interface ConnectorProject extends ToolContext {
  conversation: Conversation;
  onProposal(): void;
}

/** Runs the assistant's tools on the project that is open at each call. Proposals join its chat. */
export function createMcpTools(findOpenProject: () => Promise<ConnectorProject | null>): McpTools {
  return {
    instructions: TOOL_INSTRUCTIONS,
    definitions: listToolDefinitions(),
    async callTool(name, input) {
      const project = await findOpenProject();
      if (!project)
        return {
          text: 'No project is open on the phone. Ask the user to open one.',
          isError: true,
        };
      const result = await runTool(project, name, input);
      if (result.proposal) {
        await project.conversation.addEntry({ role: 'agent', text: '', proposal: result.proposal });
        project.onProposal();
      }
      return result;
    },
  };
}
