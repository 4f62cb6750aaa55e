/** One notification, as the server posts it to the relay. */
export interface RelayedPush {
  tokens: string[];
  platform: 1 | 2;
  topic?: string;
  title: string;
  message: string;
  data: { body: unknown };
}
