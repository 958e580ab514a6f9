export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** Decodes UTF-8. An invalid byte becomes U+FFFD. */
  readText(): Promise<string>;
}

/** Resolves with null when the user cancels. */
export type PickDocument = () => Promise<PickedDocument | null>;
