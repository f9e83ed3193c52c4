import type { ErrorEvent } from '@sentry/react-native';

/** Drizzle appends the bound values to the message of a failed query. */
const SQL_PARAMETERS = /\nparams: [\s\S]*$/;

/** Keeps the error, the device and the account id, and nothing that the user typed. */
export function removeUserData({ breadcrumbs, request, extra, ...event }: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value?.replace(SQL_PARAMETERS, ''),
  }));
  return { ...event, exception: { values }, user: { id: event.user?.id } };
}
