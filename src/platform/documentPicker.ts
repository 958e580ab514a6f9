export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Resolves with null when the user cancels. */
export type PickDocument = () => Promise<PickedDocument | null>;
