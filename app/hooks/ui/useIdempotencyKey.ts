import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

type KeyedSender = <Result>(
  content: object,
  sendContent: (idempotencyKey: string) => Promise<Result>,
) => Promise<Result>;

/** A retry of the same content reuses its key, so a lost response never creates a second post. */
export function useIdempotencyKey(): KeyedSender {
  const unconfirmedKeys = useRef(new Map<string, string>());
  return async (content, sendContent) => {
    const contentJson = JSON.stringify(content);
    const idempotencyKey = unconfirmedKeys.current.get(contentJson) ?? randomUUID();
    unconfirmedKeys.current.set(contentJson, idempotencyKey);
    const result = await sendContent(idempotencyKey);
    unconfirmedKeys.current.delete(contentJson);
    return result;
  };
}
