import { customType, datetime, type MySqlDateTimeBuilderInitial } from 'drizzle-orm/mysql-core';

export const uuid = customType<{ data: string }>({
  dataType: () => 'char(36) character set ascii collate ascii_bin',
});

export function utcDateTime(): MySqlDateTimeBuilderInitial<''> {
  return datetime({ fsp: 3 });
}

/**
 * Like `utcDateTime`, but the value is a string in the format of `toISOString`, which sorts chronologically.
 * Synced records use it, because converting their times to and from `Date` costs more than all their other fields.
 */
export const isoDateTime = customType<{ data: string; driverData: string }>({
  dataType: () => 'datetime(3)',
  // MySQL accepts the T separator, but not the final Z.
  toDriver: (timestamp) => timestamp.slice(0, -1),
  fromDriver: (text) => `${text.replace(' ', 'T')}Z`,
});

/** JSON in a text column, because MySQL returns a JSON column parsed and MariaDB returns it as a string. */
export function defineJsonText<Value>(): ReturnType<typeof customType<{ data: Value; driverData: string }>> {
  return customType<{ data: Value; driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (text) => JSON.parse(text) as Value,
  });
}
