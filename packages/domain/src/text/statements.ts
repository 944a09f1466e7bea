export const INDEPENDENCE_STATEMENT =
  'Dewmark is independent of government and is not a government product. Its legal references are for information only.';
