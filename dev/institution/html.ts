import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

export const INSTITUTION_NAME = 'Alder Valley University';

export class Markup {
  constructor(readonly text: string) {}
}

type Value = string | Markup | Value[];

function render(value: Value): string {
  if (Array.isArray(value)) return value.map(render).join('');
  return value instanceof Markup ? value.text : escapeHtml(value);
}

/** A template whose values are escaped, unless they are markup themselves. */
export function html(parts: TemplateStringsArray, ...values: Value[]): Markup {
  return new Markup(String.raw({ raw: parts }, ...values.map(render)));
}

export function pageOf(title: string, body: Markup): string {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title} · ${INSTITUTION_NAME}</title>
      <style>
        body {
          font:
            16px/1.5 system-ui,
            sans-serif;
          max-width: 40rem;
          margin: auto;
          padding: 1.5rem;
          color: #1c2333;
          background: #f6f4ef;
        }
        header {
          color: #3b4a7a;
          font-weight: 700;
        }
        form,
        section {
          background: #fff;
          border-radius: 8px;
          padding: 1rem;
          margin: 1rem 0;
        }
        h2 {
          margin-top: 0;
          font-size: 1.1rem;
        }
        input,
        select,
        textarea,
        button {
          display: block;
          box-sizing: border-box;
          width: 100%;
          font: inherit;
          padding: 0.6rem;
          margin: 0.2rem 0 0.7rem;
        }
        button {
          background: #3b4a7a;
          color: #fff;
          border: 0;
          border-radius: 6px;
        }
        blockquote {
          white-space: pre-wrap;
        }
      </style>
      <header>${INSTITUTION_NAME}</header>
      <h1>${title}</h1>
      ${body}
    </html>`.text;
}

export function sendPage(reply: FastifyReply, title: string, body: Markup): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(pageOf(title, body));
}
