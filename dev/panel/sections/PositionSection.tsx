import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {DEMO_POSITION} from '../../standIns/location';
import {useDevTools, type StandIns} from '../context';
import {useStoredTokens} from '../hooks';
import {PanelButton, PanelSection} from '../parts';

const MAX_PLACE_COUNT = 6;
const DISTANT_POSITION = {...DEMO_POSITION, lat: DEMO_POSITION.lat + 0.1};

export function PositionSection({location, geofencing}: StandIns) {
  const {devApi} = useDevTools();
  const tokens = useStoredTokens();
  const {position, isDenied} = useStore(location.state);
  const {geofences} = useStore(geofencing.state);
  const {data: savedPlaces = []} = useQuery({
    queryKey: ['savedPlaces'],
    queryFn: () => devApi.listSavedPlaces(tokens!.accessToken),
    enabled: !!tokens,
  });

  function toggleDenial() {
    location.setDenied(!isDenied);
    geofencing.setPermission(isDenied ? 'always' : 'denied');
  }

  return (
    <PanelSection
      title={`Position ${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}; ${geofences.length} geofences`}>
      <PanelButton
        label="Go to the centre"
        onPress={() => location.moveTo(DEMO_POSITION)}
      />
      <PanelButton
        label="Leave town"
        onPress={() => location.moveTo(DISTANT_POSITION)}
      />
      {geofences.slice(0, MAX_PLACE_COUNT).map(({id, lat, lng}) => (
        <PanelButton
          key={id}
          label={`Go to ${savedPlaces.find(({place}) => place.id === id)?.place.name ?? id}`}
          onPress={() => location.moveTo({lat, lng})}
        />
      ))}
      <PanelButton
        label={isDenied ? 'Allow location' : 'Deny location'}
        onPress={toggleDenial}
      />
    </PanelSection>
  );
}
