import { Button, Stack, Typography } from '@mui/material';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  addOrderNote,
  addShopperNote,
  deleteOperatorNote,
  listOrderNotes,
  listShopperNotes,
} from 'wislet-client/api';
import { OperatorNoteInputSchema } from 'wislet-client/schemas';
import { formatDateTime } from 'wislet-client/time';
import type { OperatorNote } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { UserText } from '../../components/UserText';

const API_BY_SUBJECT = {
  order: { listNotes: listOrderNotes, addNote: addOrderNote },
  shopper: { listNotes: listShopperNotes, addNote: addShopperNote },
};

function NoteRow({ note }: { note: OperatorNote }): ReactElement {
  return (
    <Stack direction="row" spacing={2} sx={{ justifyContent: 'space-between', alignItems: 'start' }}>
      <div>
        <Typography variant="caption" color="textSecondary">
          {note.authorEmail ?? 'Deleted account'} · {formatDateTime(note.createdAt)}
        </Typography>
        <UserText text={note.text} />
      </div>
      <DialogButton
        label="Delete"
        variant="text"
        color="error"
        size="small"
        title="Delete this note?"
        initialValues={{}}
        onSubmit={() => deleteOperatorNote({ path: { id: note.id } }).then(() => 'Note deleted.')}
      />
    </Stack>
  );
}

export function NotesSection({
  subject,
  id,
}: {
  subject: keyof typeof API_BY_SUBJECT;
  id: string;
}): ReactElement {
  const { listNotes, addNote } = API_BY_SUBJECT[subject];
  const notesQuery = useInfiniteQuery({
    queryKey: ['notes', subject, id],
    queryFn: async ({ pageParam: cursor }) => (await listNotes({ path: { id }, query: { cursor } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });

  const addButton = (
    <DialogButton
      label="Add note"
      variant="text"
      size="small"
      title={`Note about this ${subject}`}
      initialValues={{ text: '' }}
      onSubmit={(body) => addNote({ path: { id }, body }).then(() => undefined)}
    >
      <ContentInput
        source="text"
        label="Note"
        maxLength={OperatorNoteInputSchema.properties.text.maxLength}
        isRequired
        multiline
        autoFocus
      />
    </DialogButton>
  );

  return (
    <Section title="Notes" hint="Only operators see them" action={addButton}>
      <QueryBoundary query={notesQuery}>
        {({ pages }) =>
          pages.flatMap(({ items }) => items).map((note) => <NoteRow key={note.id} note={note} />)
        }
      </QueryBoundary>
      {notesQuery.hasNextPage && (
        <Button loading={notesQuery.isFetchingNextPage} onClick={() => void notesQuery.fetchNextPage()}>
          Show earlier notes
        </Button>
      )}
    </Section>
  );
}
