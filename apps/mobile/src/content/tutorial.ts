export const CHAPTER_DURATION_SECONDS = 10;

/** `npm run record:tutorial` films these chapters in order and burns in their captions. */
export const TUTORIAL_CHAPTERS = [
  {
    id: 'createReport',
    title: 'Start a report',
    caption: 'Tap New report, then name the one problem your team will solve.',
  },
  {
    id: 'addPeople',
    title: 'Add your team',
    caption: 'Add everyone who takes part. Each person gets their own color.',
  },
  {
    id: 'addIdeas',
    title: 'Record every idea',
    caption: 'Pick who is speaking, type their idea and tap Add. No idea is criticized.',
  },
  {
    id: 'viewReport',
    title: 'Share the report',
    caption: 'Mark it complete to see every idea. Export PDF works offline too.',
  },
  {
    id: 'addActionItem',
    title: 'Assign an action item',
    caption: 'Turn an idea into an action item. Each assignee gets an email.',
  },
  {
    id: 'startWork',
    title: 'Acknowledge and start',
    caption: 'Mark it acknowledged when they reply, then hold and drag.',
  },
  {
    id: 'reviewWork',
    title: 'Review the work',
    caption: 'Finished work goes to In Review. Send it back if something is missing.',
  },
  {
    id: 'finishWork',
    title: 'Move it to Done',
    caption: 'Happy with it? Move it to Done and collect your award.',
  },
] as const;

export type ChapterId = (typeof TUTORIAL_CHAPTERS)[number]['id'];
