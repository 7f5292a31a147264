export const sync = {
  pending: 'pending',
  rejected: 'Needs a fix',
  fix: 'Fix it',
  offlineBanner: "You're offline. New entries will sync later.",
  failedBanner: "Can't sync right now. Your entries are safe on this phone.",
  rejectedBanner: "An entry couldn't be synced.",
  rejections: {
    invalid_record: "This couldn't be synced. Check it and save it again.",
    value_out_of_range: "This couldn't be synced because its value is outside the allowed range.",
    time_out_of_range: "This couldn't be synced because of its date. Check the date here and on your phone.",
  },
  firstSyncTitle: 'Fetching your logbook',
  firstSyncMessage: 'Your history is on its way to this phone. You can add entries in the meantime.',
  missingTitle: 'This has been deleted',
  missingMessage: 'It may have been deleted on another phone.',
};
