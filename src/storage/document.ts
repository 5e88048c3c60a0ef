import { z } from 'zod'

/** Describes the value under one storage key. */
export interface DocumentDefinition<Value> {
  key: string
  schema: z.ZodType<Value>
  defaultValue: Value
  /** Returns the valid part of JSON that `schema` rejects. */
  salvageValue: (json: unknown) => Value
}

/** Defines a list in which an invalid record does not affect the others. */
export function defineListDocument<Item>(key: string, itemSchema: z.ZodType<Item>): DocumentDefinition<readonly Item[]> {
  return {
    key,
    schema: z.array(itemSchema),
    defaultValue: [],
    salvageValue: json => Array.isArray(json) ? json.flatMap(item => itemSchema.safeParse(item).data ?? []) : [],
  }
}

/** Defines an object in which an invalid field reverts to its default and does not affect the others. */
export function defineObjectDocument<Value extends object>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): DocumentDefinition<Value> {
  function salvageValue(json: unknown): Value {
    let salvagedValue = defaultValue
    for (const [name, value] of Object.entries(z.looseObject({}).safeParse(json).data ?? {})) {
      salvagedValue = schema.safeParse({ ...salvagedValue, [name]: value }).data ?? salvagedValue
    }
    return salvagedValue
  }
  return { key, schema, defaultValue, salvageValue }
}

/** Defines a record that is either valid as a whole or absent. */
export function defineNullableDocument<Value>(key: string, schema: z.ZodType<Value>): DocumentDefinition<Value | null> {
  return { key, schema: schema.nullable(), defaultValue: null, salvageValue: () => null }
}
