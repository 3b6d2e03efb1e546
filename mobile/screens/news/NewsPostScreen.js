import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import Divider from '../../components/Divider';
import Loaded, { shownData } from '../../components/Loaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useMay } from '../../src/context/MembershipContext';
import { useDeletePost, useNewsPost } from '../../src/hooks/news';
import { showToast } from '../../src/services/toast';
import Byline from './Byline';

const NewsPostScreen = ({ navigation, route }) => {
    const { newsId } = route.params;
    const query = useNewsPost(newsId);
    const deletion = useDeletePost();
    const mayPost = useMay('news.post');
    const [isDeleting, setDeleting] = useState(false);
    const post = shownData(query);

    const takeDown = async () => {
        await deletion.mutateAsync(newsId);
        showToast('Post deleted.');
        navigation.goBack();
    };

    const tools = (
        <Row>
            <Button fill kind="caution" icon="trash-outline" title="Delete" onPress={() => setDeleting(true)} />
            <Button
                fill
                kind="plain"
                icon="create-outline"
                title="Edit"
                onPress={() => navigation.navigate('NewsEditor', { post })}
            />
        </Row>
    );

    return (
        <Screen title="Club news" refreshedAt={query.dataUpdatedAt} footer={post && mayPost && tools}>
            <Loaded query={query} skeleton={[280]}>
                {() => (
                    <Card>
                        <AppText size="title" role="heading">
                            {post.title}
                        </AppText>
                        <Byline post={post} />
                        <Divider />
                        <AppText selectable>{post.body}</AppText>
                    </Card>
                )}
            </Loaded>
            {isDeleting && (
                <ConfirmSheet
                    title="Delete this post?"
                    text="It goes from Home and from every member's inbox. This cannot be undone."
                    confirm="Delete the post"
                    keep="Keep it"
                    onConfirm={takeDown}
                    onClose={() => setDeleting(false)}
                />
            )}
        </Screen>
    );
};

export default NewsPostScreen;
