import type { Conversation } from '@glowsmith/engine/assistant/Conversation';
import type { FileSystem } from '@glowsmith/engine/files/FileSystem';
import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';

const conversations = new WeakMap<ProjectSession, Promise<Conversation>>();

/** The assistant screen and the remote connector share one conversation for each open project. */
export function openConversation(
  fileSystem: FileSystem,
  session: ProjectSession,
): Promise<Conversation> {
  const conversation =
    conversations.get(session) ??
    import('@glowsmith/engine/assistant/Conversation').then((module) =>
      module.Conversation.open(fileSystem, session),
    );
  conversations.set(session, conversation);
  return conversation;
}
