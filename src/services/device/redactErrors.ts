type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

/**
 * Returns `service` with each method's rejection replaced by an error that names only the method, because the
 * platforms' errors quote file names and URIs. Every method of `service` must be asynchronous.
 */
export function redactErrors<Service extends object>(serviceName: string, service: Service): Service {
  const redactMethod =
    (methodName: string, method: AsyncMethod): AsyncMethod =>
    (...parameters) =>
      method(...parameters).catch(() => {
        throw new Error(`${serviceName}.${methodName} failed`);
      });
  const entries = Object.entries(service).map(([name, member]) => [
    name,
    typeof member === 'function' ? redactMethod(name, member) : member,
  ]);
  return Object.fromEntries(entries) as Service;
}
