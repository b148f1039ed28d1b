import type { WriteFailure } from '@application/storage/stored-record';
import { MAX_FOLDER_NAME_LENGTH, type FolderNameFailure } from '@domain/library/folder';

export const WRITE_FAILURE_MESSAGES: Record<WriteFailure, string> = {
  'storage-full': 'This phone is out of space. Free some up, then try again.',
  'record-too-large': 'This recipe is too long to store. Split it into shorter ones.',
  'write-failed': "That couldn't be saved on this phone. Try again.",
};

export const FOLDER_FAILURE_MESSAGES: Record<FolderNameFailure | WriteFailure, string> = {
  ...WRITE_FAILURE_MESSAGES,
  'empty-name': 'Give the folder a name.',
  'name-too-long': `Use ${MAX_FOLDER_NAME_LENGTH} characters or fewer.`,
  'duplicate-name': 'You already have a folder with this name.',
  'reserved-name': 'The Library already uses this name. Choose another.',
};
