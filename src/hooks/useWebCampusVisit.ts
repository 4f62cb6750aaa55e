import { useEffect, useState } from 'react';

import { isSameOrigin } from '@/lib/links';
import { authConfig, fetchWebLink } from '@/services/auth.service';

import { useOpenLink } from './useOpenLink';
import { useResource } from './useResource';
import { useStudentScope } from './useStudentScope';

export interface WebCampusVisit {
  /** Undefined while the link is being fetched. */
  url: string | undefined;
  hasFailed: boolean;
  shouldLoad(url: string): boolean;
  onError(failure: { url: string; status: number | null }): void;
}

/** One visit, with one single-use link. Mount its user anew for another. */
export function useWebCampusVisit(): WebCampusVisit {
  const { api } = useStudentScope();
  const openLink = useOpenLink();
  const { data: config, failure } = useResource(authConfig);
  const [link, setLink] = useState<string>();
  const [hasLinkFailed, setLinkFailed] = useState(false);
  const [hasPageFailed, setPageFailed] = useState(false);

  useEffect(() => {
    fetchWebLink(api).then(setLink, () => setLinkFailed(true));
  }, [api]);

  const url = hasLinkFailed ? config?.webCampusUrl : link;
  const ownSites = [url, config?.issuer, config?.authorizationEndpoint];

  return {
    url,
    hasFailed: hasPageFailed || (hasLinkFailed && failure !== undefined),
    shouldLoad(target) {
      const staysInside = ownSites.some(site => site && isSameOrigin(target, site));
      if (!staysInside) openLink(target);
      return staysInside;
    },
    onError({ url: failedUrl, status }) {
      if (failedUrl === link) setLinkFailed(true);
      // A page that came with an error status says so itself.
      else if (status === null) setPageFailed(true);
    },
  };
}
