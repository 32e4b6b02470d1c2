import type { z } from 'zod';

export interface RequestDeclaration {
  parameters: z.ZodType;
  result: z.ZodType;
}

/** The requests that one side answers, and the events that it receives. */
export interface EndpointDeclaration {
  requests: Record<string, RequestDeclaration>;
  events: Record<string, z.ZodType>;
}

/** Values are JSON, and may hold a `Uint8Array` at any depth. */
export interface PageProtocol {
  page: EndpointDeclaration;
  app: EndpointDeclaration;
}

export type RequestParameters<
  Endpoint extends EndpointDeclaration,
  Name extends keyof Endpoint['requests'],
> = z.output<Endpoint['requests'][Name]['parameters']>;
export type RequestResult<
  Endpoint extends EndpointDeclaration,
  Name extends keyof Endpoint['requests'],
> = z.output<Endpoint['requests'][Name]['result']>;
export type EventPayload<
  Endpoint extends EndpointDeclaration,
  Name extends keyof Endpoint['events'],
> = z.output<Endpoint['events'][Name]>;

/** An `AppError` that a request handler throws reaches the caller with its code and parameters. */
export type EndpointHandlers<Endpoint extends EndpointDeclaration> = {
  [Name in keyof Endpoint['requests']]: (
    parameters: RequestParameters<Endpoint, Name>,
  ) => RequestResult<Endpoint, Name> | Promise<RequestResult<Endpoint, Name>>;
} & {
  [Name in keyof Endpoint['events']]: (payload: EventPayload<Endpoint, Name>) => void;
};

export function definePageProtocol<Protocol extends PageProtocol>(protocol: Protocol): Protocol {
  return protocol;
}
