import { useEffect, useEffectEvent, useRef } from 'react';

// Keeps a value to an `offer` that the form works out, until she enters one of her own. `take` puts
// the offer into the form.
export function useFollowedOffer(value, offer, take, follows = true) {
  const lastOffer = useRef(offer);
  const follow = useEffectEvent(() => follows && value === lastOffer.current && take());
  useEffect(() => {
    if (offer !== lastOffer.current) follow();
    lastOffer.current = offer;
  }, [offer]);
}
