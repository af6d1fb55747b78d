// Android's backup rules repeat these names. Changing one orphans the data of existing users.
export const DATABASE_FILE_NAME = 'sunsill.db';
export const MEDIA_DIRECTORY_NAME = 'media';
