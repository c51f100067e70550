import type { saved as german } from '../de/saved';

export const saved: typeof german = {
  save: 'Save',
  saveTitle: 'Save calculation',
  titleLabel: 'Title or file reference',
  titleWriteFailed: 'Not saved. Please check the free storage on your device and try again.',
  update: 'Update',
  saveAsNew: 'Save as a new calculation',
  saveCopy: 'Save as a copy',
  original: {
    editable:
      '“Update” replaces the version of {{date}} at {{previousTotal}} with the new one at {{total}}.',
    missing:
      'The original calculation was deleted or cannot be read. This one will be saved as new.',
    locked: 'The original calculation uses PRO and stays unchanged. This one will be saved as new.',
  },
  savedMessage: 'Calculation saved',
  updatedMessage: 'Calculation updated',
  kind: {
    simple: 'Simple',
    civil: 'Civil',
    criminal: 'Criminal case',
    regulatory: 'Regulatory case',
    settlementCheck: 'Settlement',
    customInvoice: 'Custom invoice',
  },
  suggestedTitle: {
    simple: '{{rate}} fee on {{value}}',
    civil: 'Civil case over {{value}}',
    settlementCheck: 'Settlement, value {{value}}',
    dated: '{{kind}} of {{date}}',
  },
  search: 'Search by title or amount',
  matchCount_one: '1 match',
  matchCount_other: '{{count}} matches',
  sort: 'Sort',
  sortOrder: {
    date: 'Newest first',
    title: 'Title from A to Z',
  },
  today: 'Today',
  yesterday: 'Yesterday',
  actions: 'Actions',
  rename: 'Rename',
  duplicate: 'Duplicate',
  copySuffix: '(copy)',
  duplicatedMessage: 'Copy saved',
  duplicateFailed: 'The copy could not be saved.',
  delete: 'Delete',
  deleted_one: 'Calculation deleted',
  deleted_other: '{{count}} deleted, most recently:',
  deleteFailed: 'Deleting failed. The calculation is still saved.',
  undo: 'Undo',
  emptyTitle: 'No saved calculations yet',
  emptyMessage:
    'Tap the bookmark on any result. The calculation then stays on this device, with its fee law and VAT rate.',
  startCalculation: 'Calculate a fee',
  noMatchTitle: 'No matches',
  noMatchMessage: 'Search for part of the title, the result or the value in dispute.',
  showAll: 'Show all',
  loadFailedTitle: 'Could not load calculations',
  loadFailedMessage:
    'The device’s storage could not be read. Your calculations have not been changed.',
  unreadable: {
    corrupt_one: '1 calculation is damaged and cannot be shown. It stays stored unchanged.',
    corrupt_other:
      '{{count}} calculations are damaged and cannot be shown. They stay stored unchanged.',
    newer_one: '1 calculation comes from a newer version of Streitwerk. Update the app to open it.',
    newer_other:
      '{{count}} calculations come from a newer version of Streitwerk. Update the app to open them.',
  },
  savedOn: 'Saved on {{date}}',
  edit: 'Edit',
  readOnlyTitle: 'Read-only',
  readOnlyMessage:
    'This calculation uses PRO: {{features}}. You can still view, share and delete it.',
  changedTotalTitle: 'The result has changed',
  changedTotalMessage:
    'This version of the app gets a different result from the same entries. The new result is shown and shared.',
  storedTotal: 'As saved',
  recalculatedTotal: 'Recalculated',
  missingTitle: 'No longer available',
  missingMessage: 'This calculation was deleted.',
  storage: {
    unreadableTitle: {
      settings: 'Settings not loaded',
      drafts: 'Last entries not loaded',
      entitlement: 'Purchase status not loaded',
    },
    unwrittenTitle: {
      settings: 'Settings not stored',
      drafts: 'Entries not stored',
      entitlement: 'Purchase status not stored',
    },
    cause: {
      corrupt: 'The stored data is damaged.',
      newer: 'The data comes from a newer version. Please update the app.',
      readFailed: 'The storage could not be read. Please restart the app.',
      writeFailed: 'Please check the free storage on your device.',
    },
    consequence: {
      settings: 'Changes to the settings last only until the app is closed.',
      drafts: 'New entries last only until the app is closed.',
      entitlement: 'A purchase stays valid, but is checked with the store at every start.',
    },
    replace: 'Replace data',
    replaceTitle: 'Replace data?',
    replaceMessage: {
      settings:
        'The unreadable settings will be replaced for good by those now in effect. Your saved calculations stay unchanged.',
      drafts:
        'The unreadable entries of all calculators will be replaced for good by the current ones. Your saved calculations stay unchanged.',
      entitlement:
        'The unreadable purchase status will be replaced by the current one. You can restore a purchase at any time.',
    },
  },
};
