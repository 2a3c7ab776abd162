import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

export interface StoredValue<Value> {
  key: string;
  /** Returns the default value if the stored one is missing or damaged. */
  readValue(): Promise<Value>;
  updateValue(getNextValue: (value: Value) => Value): Promise<Value>;
}

/** A JSON value in the phone's storage. A change to `schema` must still accept released data. */
export function defineStoredValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): StoredValue<Value> {
  const key = `lugmark.v1.${name}`;

  async function readValue(): Promise<Value> {
    try {
      return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
    } catch {
      return defaultValue;
    }
  }

  async function updateValue(getNextValue: (value: Value) => Value): Promise<Value> {
    // Parsing strips the properties that `schema` does not declare.
    const value = schema.parse(getNextValue(await readValue()));
    await AsyncStorage.setItem(key, JSON.stringify(value));
    return value;
  }

  return { key, readValue, updateValue };
}
