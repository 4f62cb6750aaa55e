import { type ReactNode, useState } from 'react';

import { WebCampus } from '@/components/more/WebCampus';

export default function WebCampusScreen(): ReactNode {
  const [visit, setVisit] = useState(0);
  return <WebCampus key={visit} onRestart={() => setVisit(visit + 1)} />;
}
