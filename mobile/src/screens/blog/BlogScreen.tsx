import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TripLoader } from '../../components/TripLoader';
import type { TripDetail } from '../../domain/trips/tripSummary';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetBlogStartIndexQuery } from '../../store/blogApi';
import { createThemedStyles, ThemeProvider } from '../../theme';
import { NoPhotosScreen } from '../trips/NoPhotosScreen';
import { BlogFallback, BlogSkeleton } from './BlogFallback';
import { BlogViewer } from './BlogViewer';

type ScreenProps = StackScreenProps<'Blog'>;

function TripBlog({ trip, stops, route }: TripDetail & ScreenProps): ReactElement {
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  const startIndexQuery = useGetBlogStartIndexQuery(route.params);
  const startIndex = startIndexQuery.currentData;

  if (trip.photoCount === 0) {
    return <NoPhotosScreen title="Blog" tripId={trip.id} purpose="show" />;
  }
  if (startIndex === undefined) {
    return <BlogFallback query={startIndexQuery} />;
  }
  return (
    <View testID="blog" onLayout={onLayout} style={styles.screen}>
      {size && <BlogViewer trip={trip} stops={stops} startIndex={startIndex} size={size} />}
    </View>
  );
}

export function BlogScreen(props: ScreenProps): ReactElement {
  return (
    <ThemeProvider scheme="dark">
      <TripLoader tripId={props.route.params.tripId} title="Blog" skeleton={<BlogSkeleton />}>
        {detail => <TripBlog {...detail} {...props} />}
      </TripLoader>
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.scrim },
}));
