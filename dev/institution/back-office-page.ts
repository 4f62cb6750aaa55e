import multipart from '@fastify/multipart';
import {
  type MailThread,
  MAX_BOOKLET_BYTES,
  type Page,
  type StaffMessagePage,
  type StaffUpload,
} from '@fernleaf/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { SAMPLE_COURSES } from '../sample/courses';

import { type BackOffice, createBackOffice } from './back-office-client';
import { type Field, FORMS, type Submission } from './back-office-forms';
import { html, type Markup, sendPage } from './html';

function controlOf(name: string, field: Field): Markup {
  if (typeof field === 'string') return html`<input name="${name}" value="${field}" />`;
  if (!('control' in field)) {
    return html`<select name="${name}">
      ${field.map(choice => html`<option>${choice}</option>`)}
    </select>`;
  }
  if (field.control === 'file') return html`<input name="${name}" type="file" multiple />`;
  return html`<textarea name="${name}" rows="3"></textarea>`;
}

function formOf(name: string, values: Record<string, string> = {}): Markup {
  const fields = Object.entries({ ...FORMS[name]?.fields, ...values });
  return html`<form method="post" action="/back-office/${name}" enctype="multipart/form-data">
    <h2>${FORMS[name]?.title ?? name}</h2>
    ${fields.map(([field, value]) => html`<label>${field} ${controlOf(field, value)}</label>`)}
    <button>Save</button>
  </form>`;
}

async function conversationOf(office: BackOffice, thread: MailThread): Promise<Markup> {
  const { items } = await office.get<StaffMessagePage>(
    `/threads/${encodeURIComponent(thread.id)}/messages`
  );
  const messages = items.map(({ fromStudent, body, attachment }) => [
    html`<blockquote>${fromStudent ? thread.studentId : 'staff'}: ${body}</blockquote>`,
    attachment ? html`<a href="${attachment.url}">${attachment.fileName}</a>` : '',
  ]);
  return html`<section>
    <h2>Waiting for ${thread.counterpart}: ${thread.subject}</h2>
    ${messages} ${formOf('answer', { threadId: thread.id })}
  </section>`;
}

async function overviewOf(office: BackOffice): Promise<Markup> {
  const waiting = await office.get<Page<MailThread>>('/threads?awaitingReply=true');
  const standingForms = Object.keys(FORMS).filter(name => name !== 'answer');
  return html`<p>
      Sample students: mara, jonas. Sample courses:
      ${SAMPLE_COURSES.map(({ id }) => id).join(', ')}.
    </p>
    ${await Promise.all(waiting.items.map(thread => conversationOf(office, thread)))}
    ${standingForms.map(name => formOf(name))}`;
}

async function readSubmission(office: BackOffice, request: FastifyRequest): Promise<Submission> {
  const values = new Map<string, string>();
  const files: StaffUpload[] = [];
  for await (const part of request.parts()) {
    if (part.type === 'field') values.set(part.fieldname, String(part.value));
    else if (part.filename) files.push(await office.upload(part.filename, await part.toBuffer()));
    else part.file.resume();
  }
  const text = (field: string): string => values.get(field) ?? '';
  return { office, files, text, id: field => encodeURIComponent(text(field)) };
}

export async function addBackOfficePage(
  app: FastifyInstance,
  serverUrl: () => string
): Promise<void> {
  await app.register(multipart, { limits: { fileSize: MAX_BOOKLET_BYTES } });

  app.get('/back-office', async (_request, reply) =>
    sendPage(reply, 'Back office', await overviewOf(createBackOffice(serverUrl())))
  );

  for (const [name, form] of Object.entries(FORMS)) {
    app.post(`/back-office/${name}`, async (request, reply) => {
      try {
        const submission = await readSubmission(createBackOffice(serverUrl()), request);
        await form.submit(submission);
        const images = submission.files.flatMap(file => file.outsideImages);
        const notes = images.map(image => html`<p>This outside image will not show: ${image}</p>`);
        return sendPage(
          reply,
          'Saved',
          html`${notes}<a href="/back-office">Back to the back office</a>`
        );
      } catch (error) {
        return sendPage(
          reply.code(400),
          'Not saved',
          html`<p>${String(error)}</p>
            <p>Go back to correct it.</p>`
        );
      }
    });
  }
}
