import type { ReactNode } from 'react';

import { Chat } from '@/components/assistant/Chat';
import { HiddenMaterial } from '@/components/courses/HiddenMaterial';
import { WithCourse } from '@/components/courses/WithCourse';
import { isReadable } from '@fernleaf/contract';

export default function AssistantScreen(): ReactNode {
  return (
    <WithCourse>
      {course =>
        isReadable(course.status) ? <Chat course={course} /> : <HiddenMaterial course={course} />
      }
    </WithCourse>
  );
}
