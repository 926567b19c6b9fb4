export interface SearchItem {
  title: string;
  summary: string;
  keywords: string[];
  /** The link that a tap on the result opens. */
  url: string;
}

/** The device's own search, such as Spotlight. */
export interface SystemSearch {
  /** Makes `items` the whole index. An empty list removes everything. */
  replaceItems(items: SearchItem[]): Promise<void>;
  /** Returns, once, the URL of the result that launched the app, where the platform does not deliver it as an ordinary link. */
  takeLaunchUrl(): string | undefined;
  /** Reports results opened while the app runs. Returns a function that unsubscribes. */
  subscribeToOpenedUrls(listener: (url: string) => void): () => void;
}
