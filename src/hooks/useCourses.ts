import { useMemo } from 'react';
import { useStore } from 'zustand';

import { courses, modulesOf } from '@/services/courses.service';
import { type Catalogue, catalogueOf } from '@/store/catalogue';
import type { Course, List, Module } from '@fernleaf/contract';

import { type Reading, useCached, useResource } from './useResource';
import { useStudentScope } from './useStudentScope';

export function useCourses(): Reading<List<Course>> {
  return useResource(courses);
}

export function useCourse(id: string | null | undefined): Course | undefined {
  return useCached(courses)?.items.find(course => course.id === id);
}

export function useModules(courseId: string): Reading<List<Module>> {
  return useResource(modulesOf(courseId));
}

export function useCatalogue(): Catalogue {
  const entries = useStore(useStudentScope().cache.store, state => state.entries);
  return useMemo(() => catalogueOf(entries), [entries]);
}
