/** Every new clinic's first form. Staff see it marked for local legal review until it is edited. */
export const STARTER_TEMPLATE = {
  title: 'Consent to clinical photography',
  body: `What we photograph
We take photos of the areas of your face or body that you consult us about, before and after treatment. You may be recognisable in them, even without your name.

Who uses and receives the photos
The clinic keeps the photos in your record, where its staff can see them. They leave that record only for the purposes that you tick below.

What each purpose means
Clinical record only: the photos stay in your record and go nowhere else.
Share with patient: we may give you copies of your own photos.
Internal training: we may show the photos to people who work or train at this clinic.
Marketing/public: we may publish the photos, for example on our website, on social media or in print, where anyone can see and copy them.

Which photos this covers
Your choices apply to the photos that we already hold and to those we take later. This form replaces any photo consent that you signed with us before.

How long it lasts
It lasts until you withdraw it or sign a new form, or until the end date below if one is shown.

Changing your mind
You can withdraw at any time by telling any member of staff, in person or in writing. We then stop sharing your photos and take down the copies that we control. Copies that were already published or passed on may be beyond recall. The photos stay in your clinical record.

Your care
Your care does not depend on signing this form or on which boxes you tick.`,
} as const;
