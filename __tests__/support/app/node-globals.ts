/** Captured before the React Native preset replaces them with versions that need native modules. */
export const nodeGlobals = {
  fetch,
  Headers,
  Request,
  Response,
  Blob,
  FormData,
  AbortController,
  AbortSignal,
  URL,
  URLSearchParams,
  TextDecoder,
  structuredClone,
};
