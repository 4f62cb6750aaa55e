/** Known to everyone, and so good for development and tests only. */
export const DEV_KEYS = {
  TOKEN_SECRET: 'development-token-secret-0123456789',
  BACK_OFFICE_KEY: 'development-back-office-key-0123456789',
  WEB_CAMPUS_KEY: 'development-web-campus-key-0123456789',
  OIDC_CLIENT_ID: 'fernleaf-app',
};
