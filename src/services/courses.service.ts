import type { BookletFile } from '@/lib/booklets';
import type {
  Assessment,
  BookletDownload,
  BookletText,
  Course,
  List,
  Module,
} from '@fernleaf/contract';

import type { Api } from './http';
import { path, type Resource } from './resource';

export const courses: Resource<List<Course>> = { path: '/courses' };
export const assessments: Resource<List<Assessment>> = { path: '/assessments' };

export function modulesOf(courseId: string): Resource<List<Module>> {
  return { path: path`/courses/${courseId}/modules` };
}

export async function fetchDownload(
  api: Api,
  { bookletId, format }: BookletFile
): Promise<BookletDownload> {
  return (
    await api<BookletDownload>({
      method: 'GET',
      path: path`/booklets/${bookletId}/files/${format}`,
    })
  ).data;
}

export async function fetchText(
  api: Api,
  { bookletId, format }: BookletFile,
  timeout: number
): Promise<BookletText> {
  return (
    await api<BookletText>({
      method: 'GET',
      path: path`/booklets/${bookletId}/text/${format}`,
      timeout,
    })
  ).data;
}
