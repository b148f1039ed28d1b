import type { PickBackupFailure, ShareBackupFailure } from '@application/library/backup-flows';
import { MAX_BACKUP_MEGABYTES } from '@domain/library/backup-file';
import { WRITE_FAILURE_MESSAGES } from '@presentation/screens/library/failure-messages';

const LIBRARY_UNAVAILABLE_MESSAGE = "Your Library couldn't be opened. Try again.";

export const SHARE_FAILURE_MESSAGES: Record<ShareBackupFailure, string> = {
  'library-unavailable': LIBRARY_UNAVAILABLE_MESSAGE,
  'empty-library': "There's nothing to back up yet. Save a recipe first.",
  'file-too-large': `Your Library is over the ${MAX_BACKUP_MEGABYTES} MB that one backup can hold. Delete recipes you no longer need, then try again.`,
  'share-failed':
    "The backup couldn't be made. Check that this phone has free space, then try again.",
};

export const PICK_FAILURE_MESSAGES: Record<Exclude<PickBackupFailure, 'cancelled'>, string> = {
  'library-unavailable': LIBRARY_UNAVAILABLE_MESSAGE,
  'not-a-backup': "This file isn't a Spoonswap backup. Choose a file made with Back up.",
  'damaged-backup': 'This backup is damaged or incomplete. Try another copy.',
  'newer-backup':
    'This backup is from a newer version of Spoonswap. Update the app, then try again.',
  'file-too-large': `This file is over the ${MAX_BACKUP_MEGABYTES} MB limit for a backup.`,
  'unreadable-file': "This file couldn't be opened. If it's in cloud storage, download it first.",
};

export const RESTORE_FAILURE_MESSAGES = {
  ...WRITE_FAILURE_MESSAGES,
  'record-too-large': 'A recipe in this backup is too long to store.',
  'library-unavailable': LIBRARY_UNAVAILABLE_MESSAGE,
};
