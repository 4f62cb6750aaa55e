/** Neither size nor type: what the pickers report of these cannot be trusted. */
export interface PickedFile {
  uri: string;
  name: string;
}

/** Each resolves with null when the student closes it. */
export interface Pickers {
  pickDocument(): Promise<PickedFile | null>;
  pickPhoto(): Promise<PickedFile | null>;
}
