import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack, TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { formatInternationalPhone, isLebanesePhone } from 'wislet-client/phoneNumbers';
import { LoadedPhoneHistoryRow } from './PhoneHistoryRow';

/** Blocked phones are stored only as hashes, so they can be looked up but not listed. */
export function PhoneLookupButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');

  return (
    <>
      <Button variant="outlined" onClick={() => setIsOpen(true)}>
        Check a phone
      </Button>
      <Dialog open={isOpen} fullWidth onClose={() => setIsOpen(false)}>
        <DialogTitle>Check a phone</DialogTitle>
        <DialogContent>
          <Stack spacing={2.5} sx={{ paddingTop: 1 }}>
            <TextField
              label="Phone"
              type="tel"
              helperText="Any Lebanese number, with or without an account."
              value={text}
              onChange={({ target }) => setText(target.value)}
              autoFocus
            />
            {isLebanesePhone(text) && <LoadedPhoneHistoryRow phone={formatInternationalPhone(text)} />}
          </Stack>
        </DialogContent>
        <DialogActions sx={{ padding: 3, paddingTop: 0 }}>
          <Button onClick={() => setIsOpen(false)}>Close</Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
