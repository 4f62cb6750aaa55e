import type { ComponentType, Ref } from 'react';

export interface WebPageHandle {
  goBack(): void;
}

export interface WebPageProps {
  ref: Ref<WebPageHandle>;
  url: string;
  /** Asked before each navigation of the top frame, new windows included. False stops it. */
  shouldLoad(url: string): boolean;
  onNavigate(state: { canGoBack: boolean; loading: boolean }): void;
  /** The top frame could not be loaded, or came with an error status. */
  onError(failure: { url: string; status: number | null }): void;
  /** The system ended the page's process; the view must be mounted anew. */
  onCrash(): void;
}

export interface Web {
  Page: ComponentType<WebPageProps>;
  clearCookies(): Promise<void>;
}
