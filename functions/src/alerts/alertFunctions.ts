import type { PushSender } from './pushSender';

export function createAlertFunctions(pushSender: PushSender): Record<string, unknown> {
  void pushSender;
  return {};
}
