import { useEffect, type CSSProperties, type ReactElement, type RefObject } from 'react';

interface FrameProps {
  ref: RefObject<HTMLIFrameElement | null>;
  html: string;
  color: string;
  onMessage(message: string): void;
}

/** Stands in for a WebView: a page of its own that posts strings to its parent. */
export function Frame({ ref, html, color, onMessage }: FrameProps): ReactElement {
  useEffect(() => {
    function listen({ source, data }: MessageEvent<string>): void {
      if (source === ref.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [ref, onMessage]);

  return <iframe ref={ref} title="Booklet" srcDoc={html} style={{ ...style, background: color }} />;
}

const style: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };
