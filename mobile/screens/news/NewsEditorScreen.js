import { newsPost } from '../../../rules/news';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import InlineNotice from '../../components/InlineNotice';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { useSavePost } from '../../src/hooks/news';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';

const WRITING = {
    title: 'New post',
    effect: 'Every member is told, and the post shows on Home.',
    submit: 'Post to the club',
    done: 'Posted.',
};
const EDITING = {
    title: 'Edit post',
    effect: 'The post is marked as edited. Nobody is told a second time.',
    submit: 'Save changes',
    done: 'Saved.',
};

const NewsEditorScreen = ({ navigation, route }) => {
    const { id, title = '', body = '' } = route.params?.post ?? {};
    const words = id ? EDITING : WRITING;
    const save = useSavePost();
    const form = useSchemaForm({
        schema: newsPost,
        initialValues: { title, body },
        onSubmit: async (values) => {
            await save.mutateAsync({ id, ...values });
            showToast(words.done);
            navigation.goBack();
        },
    });

    return (
        <Screen isForm title={words.title} footer={<SubmitButton form={form} title={words.submit} />}>
            <Field label="Headline" placeholder="The landing stage is open again" {...bindField(form, 'title')} />
            <Field
                multiline
                rows={12}
                label="News"
                placeholder="What do members need to know?"
                {...bindField(form, 'body')}
            />
            <InlineNotice icon="notifications" text={words.effect} />
            <DiscardGuard form={form} />
        </Screen>
    );
};

export default NewsEditorScreen;
