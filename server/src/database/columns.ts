import { customType, datetime, type MySqlDateTimeBuilderInitial } from 'drizzle-orm/mysql-core';

export const uuid = customType<{ data: string }>({
  dataType: () => 'char(36) character set ascii collate ascii_bin',
});

export function utcDateTime(): MySqlDateTimeBuilderInitial<''> {
  return datetime({ fsp: 3 });
}

/** JSON in a text column, because MySQL returns a JSON column parsed and MariaDB returns it as a string. */
export function defineJsonText<Value>(): ReturnType<typeof customType<{ data: Value; driverData: string }>> {
  return customType<{ data: Value; driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (text) => JSON.parse(text) as Value,
  });
}
