import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { addStoreMember, removeStoreMember } from 'wislet-client/api';
import { formatInternationalPhone } from 'wislet-client/phoneNumbers';
import type { SellerAccount } from 'wislet-client/types';
import { convertToRequestError, RequestError } from '../../api/RequestError';
import { DialogButton } from '../../components/DialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';
import { ItemLabel } from '../../components/ItemLabel';
import { Section } from '../../components/Section';
import { formatShopperName } from '../../domain/formats';

const MAX_EMAIL_LENGTH = 254;

function AddMemberButton({ id, storeName }: SellerAccount): ReactElement {
  async function addMember({ contact }: { contact: string }): Promise<string> {
    const fieldName = contact.includes('@') ? 'email' : 'phone';
    try {
      await addStoreMember({ path: { id }, body: { [fieldName]: contact } });
    } catch (error) {
      const { message, code, fieldErrors } = convertToRequestError(error);
      const fieldError = fieldErrors[fieldName];
      throw fieldError === undefined ? error : new RequestError(message, code, { contact: fieldError });
    }
    return 'Member added. They now have My store in the app.';
  }

  return (
    <DialogButton
      label="Add member"
      variant="text"
      size="small"
      title={`Add a member to ${storeName}`}
      message="A member manages the store's products and orders, and sees its earnings. Orders placed from now on are picked up and paid out, instead of purchased."
      initialValues={{ contact: '' }}
      onSubmit={addMember}
    >
      <ContentInput
        source="contact"
        label="Email or phone of their account"
        maxLength={MAX_EMAIL_LENGTH}
        isRequired
        autoFocus
      />
    </DialogButton>
  );
}

export function MembersSection(account: SellerAccount): ReactElement {
  const { id, members } = account;

  return (
    <Section
      title="Members"
      hint={
        members.length === 0
          ? 'Add one to let a seller run this store from the app'
          : 'They run this store from the app'
      }
      action={<AddMemberButton {...account} />}
    >
      {members.map((member) => (
        <Stack key={member.id} direction="row" sx={{ justifyContent: 'space-between', alignItems: 'center' }}>
          <ItemLabel
            title={formatShopperName(member)}
            to={`/shoppers/${member.id}`}
            details={[
              member.email,
              member.phone && formatInternationalPhone(member.phone),
              member.isActive ? null : 'Cannot sign in',
            ]}
          />
          <DialogButton
            label="Remove"
            variant="text"
            color="error"
            size="small"
            title={`Remove ${formatShopperName(member)}?`}
            message={
              members.some((other) => other !== member && other.isActive)
                ? 'They lose access to the store at once.'
                : 'Nobody else runs the store, so it will be paused. Its earnings and payouts stay.'
            }
            initialValues={{}}
            onSubmit={() =>
              removeStoreMember({ path: { id, userId: member.id } }).then(() => 'Member removed.')
            }
          />
        </Stack>
      ))}
    </Section>
  );
}
