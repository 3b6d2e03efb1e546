import { openingOf } from '../../../rules/news';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useMay } from '../../src/context/MembershipContext';
import { useNews } from '../../src/hooks/news';
import Byline from './Byline';

const NewsScreen = ({ navigation }) => {
    const news = useNews();
    const mayPost = useMay('news.post');

    return (
        <Screen
            title="Club news"
            scrolls={false}
            refreshedAt={news.dataUpdatedAt}
            footer={
                mayPost && (
                    <Button
                        icon="create-outline"
                        title="Write a post"
                        onPress={() => navigation.navigate('NewsEditor')}
                    />
                )
            }
        >
            <QueryList
                query={news}
                skeleton={[150, 150, 150]}
                renderItem={(post) => (
                    <Card onPress={() => navigation.navigate('NewsPost', { newsId: post.id })}>
                        <Column gap={4}>
                            <AppText size="subheading">{post.title}</AppText>
                            <AppText tone="second">{openingOf(post.body)}</AppText>
                        </Column>
                        <Byline post={post} />
                    </Card>
                )}
                empty={
                    <EmptyState
                        icon="megaphone-outline"
                        title="No news yet"
                        text={
                            mayPost
                                ? 'Write the first post, and every member is told.'
                                : 'You are told when the club posts.'
                        }
                    />
                }
            />
        </Screen>
    );
};

export default NewsScreen;
