export const GROUPING_IDEAS = `
Forty ideas in a row are hard to act on. Five groups of eight are a plan waiting to be written. Grouping shows the team what it has said, and it is a gentle step between collecting and choosing.

Group **after** the brainstorm. Sorting while ideas are still coming interrupts them, and tempts people to fill your boxes.

## Let the groups appear

Affinity grouping comes from Jiro Kawakita, and is also called the KJ method.

1. Read every idea aloud. Its author may explain it. Nobody debates it.
2. Put ideas together that seem to be about the same thing.
3. Keep going until you have three to six groups.
4. **Name the groups last.**

A name chosen early pulls ideas toward what you already believed. A name chosen last describes what the team really found.

A clinic asks how to shorten the morning queue. "Send the form the day before", "Fill in known details for them" and "Ask fewer questions" end up together. The team could call that group "Forms". It does better with "Paperwork done before arrival", because that name already points to an action.

## Or use a ready set

When time is short, borrow familiar headings such as People, Process and Equipment. They are quick, and they reveal gaps. If Equipment has fifteen ideas and Process has none, spend three more minutes on the process alone.

## Repeats and loners

Keep repeated ideas. When three people suggest the same thing, you have learned something, and each of them deserves to see their name in the report.

Keep the idea that fits nowhere too. Leave it without a group rather than forcing it into one. It may be the only really new thought of the day.

## In Teian

Add up to six sections under Details in the editor. Tap an idea to give it a section. If you rename a section, its ideas come along. Report view can then show the ideas by section, and the PDF follows the view that you choose.

Before moving on, ask: "Looking at these groups, what is missing?" Seeing the whole picture often brings a few more ideas.
`;
