const ADDRESS_ATTRIBUTES = ['href', 'xlink:href', 'src', 'background'];
const LINK_TAGS = new Set(['a', 'area']);

const WORKING_LINK = /^(#|https?:\/\/|mailto:)/i;
const EMBEDDED_IMAGE = /^(#|data:)/i;
const CSS_IMAGE = /url\(\s*["']?(?!data:)([^"'()]+\.(?:png|jpe?g|gif|svg|webp|avif))/gi;

/** Removes the addresses that cannot work in a booklet, and lists the images among them. */
export function dropOutsideReferences(elements: Element[]): string[] {
  const images = new Set<string>();
  for (const element of elements) {
    const isLink = LINK_TAGS.has(element.localName);
    for (const name of ADDRESS_ATTRIBUTES) {
      const address = element.getAttribute(name);
      if (address === null || (isLink ? WORKING_LINK : EMBEDDED_IMAGE).test(address)) continue;
      element.removeAttribute(name);
      if (!isLink) images.add(address);
    }

    // Addresses in styles stay as they are. The page's policy stops them from loading.
    const css = element.localName === 'style' ? element.textContent : element.getAttribute('style');
    for (const [, address = ''] of css?.matchAll(CSS_IMAGE) ?? []) images.add(address);
  }
  return [...images].filter(Boolean);
}
