import { emailSchema } from '@mlm/books/account/credentials';
import { FAMILY_SIZE } from '@mlm/books/account/plans';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import ActionButton from '../../components/ActionButton';
import EmailField from '../../components/form/EmailField';
import NameListEditor from '../../components/form/NameListEditor';
import Hint from '../../components/Hint';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import { useFeedback } from '../../context/FeedbackContext';
import { usePremium } from '../../context/PremiumContext';
import { useTypedForm } from '../../forms/useTypedForm';

const FAMILY_KEY = ['family'];

export default function FamilyPanel() {
  const { manageFamily } = usePremium();
  const { ask, attempt } = useFeedback();
  const queryClient = useQueryClient();
  const {
    data: family,
    isError,
    refetch,
  } = useQuery({ queryKey: FAMILY_KEY, queryFn: () => manageFamily() });
  const save = async (emails) => queryClient.setQueryData(FAMILY_KEY, await manageFamily(emails));

  const editor = useTypedForm({
    initial: { email: '' },
    schema: z.object({ email: emailSchema }),
    onSubmit: async ({ email }) => {
      await save([...family, email]);
      editor.reset();
    },
  });

  async function remove(email) {
    const prompt = {
      title: `Remove ${email}?`,
      message: 'They keep their books, on the free plan.',
      confirmLabel: 'Remove',
      destructive: true,
    };
    if (await ask(prompt))
      await attempt('Not removed', () => save(family.filter((listed) => listed !== email)));
  }

  return (
    <Panel title="Family" subtitle={family && `${family.length} of ${FAMILY_SIZE}`}>
      <Hint>
        These accounts have Premium when they sign in on this device, each with books of their own.
      </Hint>
      {family && (
        <NameListEditor
          editor={editor}
          addLabel="Add family member"
          names={family}
          onRemove={remove}
        >
          <EmailField label="Family member’s email" onSubmitEditing={editor.submit} />
        </NameListEditor>
      )}
      {isError && (
        <>
          <Notice message="Your family list could not be loaded." />
          <ActionButton label="Load it again" onPress={refetch} />
        </>
      )}
    </Panel>
  );
}
