export const APP_ID = 'app.fernleaf.campus';
export const APP_REDIRECT_URI = `${APP_ID}://auth`;

export const BOOKLET_FORMATS = ['pdf', 'epub', 'html'] as const;
export const BOOKLET_TYPES = {
  pdf: 'application/pdf',
  epub: 'application/epub+zip',
  html: 'text/html',
} as const;
export const ATTACHMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export const COUNTERPARTS = ['study_support', 'tech_support', 'tutor'] as const;
export const LANGUAGES = ['en', 'de'] as const;

/** The Android notification channel that the app creates and the server's pushes name. */
export const PUSH_CHANNEL = 'campus';

/** The close code of a live socket whose token was refused or whose sign-in has ended. */
export const SOCKET_UNAUTHORIZED = 4401;
