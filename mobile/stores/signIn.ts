import { subscriptionOf, type Credentials, type SignedIn } from '@clinic/core';
import { create } from 'zustand';

import { device } from '@/platform/device';
import { dropPhotoCopies } from '@/platform/photoCopies';
import type { Moment } from '@/platform/ports';
import { Installation } from '@/services/account/Installation';
import { newClinic, type ClinicSetUp } from '@/services/account/newClinic';
import { signOut } from '@/services/account/signOut';
import { authApi } from '@/services/api/authApi';
import { recordsApi } from '@/services/api/recordsApi';
import { Problem, isProblem } from '@/services/errors';
import { resetPin, type Owner } from '@/services/ownerActions';
import { cacheEntitlement } from '@/services/subscription/cacheEntitlement';
import { receivePage } from '@/services/sync/receive';
import { Sync } from '@/services/sync/Sync';
import { openWorkspace, type Actor } from '@/services/workspace';

import { dispatchAccess, lockDevice, requireGrant } from './access';
import { startSession, type Session } from './session';

type OwnerSignIn = SignedIn & { serverUrl: string; email: string; at: Moment };

type SignInState = {
  session: Session | null;
  /** An Owner who has signed in and has no clinic yet. */
  newOwner: OwnerSignIn | null;
};

export const useSignInStore = create<SignInState>(() => ({ session: null, newOwner: null }));

export function requireSession(): Session {
  const { session } = useSignInStore.getState();
  if (!session) throw new Problem('locked', 'The Owner must sign in.');
  return session;
}

/** Actions ask again as they run, since the device may have locked after their screen was drawn. */
export function requireActor(): Actor {
  const { holder, standing } = dispatchAccess({ type: 'tick' });
  if (holder?.kind !== 'staff' || standing.account !== 'open') {
    throw new Problem('locked', 'The device is locked.');
  }
  return { workspace: requireSession().workspace, staffId: holder.staffId };
}

function replaceSession(sync: Sync | null) {
  lockDevice();
  useSignInStore.getState().session?.stop();
  useSignInStore.setState({ session: sync && startSession(sync), newOwner: null });
}

/** Opens the clinic that this device was last signed in to, if there is one. */
export async function reopenClinic(): Promise<void> {
  await useSignInStore.getState().session?.workspace.records.close();
  const identity = await (await Installation.open(device)).current();
  replaceSession(identity ? new Sync(await openWorkspace(device, identity)) : null);
}

async function enterClinic(
  owner: OwnerSignIn,
  clinicId: string,
  prepare?: (sync: Sync) => Promise<void>,
) {
  const installation = await Installation.open(device);
  const identity = await installation.identityFor(owner.serverUrl, clinicId, owner.email);
  const open = useSignInStore.getState().session;
  const isOpen = open?.workspace.identity.storeName === identity.storeName;
  const sync = isOpen ? open.sync : new Sync(await openWorkspace(device, identity));

  await prepare?.(sync);
  const { saved, synced } = sync.signedIn(owner);
  synced.catch(() => undefined); // The sync line shows it, and the schedule tries again.
  await saved;
  if (isOpen) return open.syncNow();
  await installation.setCurrent(identity);
  replaceSession(sync);
  await open?.workspace.records.close();
}

const takeGrant = ({ grant, at }: Pick<OwnerSignIn, 'grant' | 'at'>) =>
  dispatchAccess({ type: 'ownerVerified', grant, at });

/** Whoever has just chosen the Owner's PIN need not type it again. */
function admitOwner(owner: OwnerSignIn, staffId: string) {
  dispatchAccess({ type: 'pinAccepted', staffId });
  takeGrant(owner);
}

export type SignInRequest = Credentials & {
  serverUrl: string;
  newAccount?: boolean;
  /** For places that anyone can reach, where nobody should be able to swap the clinic. */
  sameClinicOnly?: boolean;
};

export async function signInOwner(request: SignInRequest): Promise<OwnerSignIn> {
  const { serverUrl, email, password, newAccount, sameClinicOnly } = request;
  const at = device.moment();
  const reply = await authApi[newAccount ? 'signUp' : 'signIn']({ serverUrl }, { email, password });
  if (sameClinicOnly && reply.clinicId !== requireSession().workspace.identity.clinicId) {
    throw new Problem('wrong_clinic', 'That account is not this clinic’s Owner.');
  }
  const owner = { ...reply, serverUrl, email, at };
  if (owner.clinicId) {
    await enterClinic(owner, owner.clinicId);
    takeGrant(owner);
  } else {
    lockDevice();
    useSignInStore.setState({ newOwner: owner });
  }
  return owner;
}

export const abandonSetUp = (): void => useSignInStore.setState({ newOwner: null });

export async function createClinic(setUp: ClinicSetUp): Promise<void> {
  const owner = useSignInStore.getState().newOwner;
  if (!owner) throw new Problem('locked', 'The Owner must sign in.');
  const records = await newClinic(device, owner.ownerId, setUp, owner.serverTime);
  const page = await recordsApi.createClinic(owner, records).catch((error: unknown) => {
    if (!isProblem(error, 'clinic_exists')) throw error;
    throw new Problem('clinic_exists', 'This account has its clinic already. Go back and sign in.');
  });
  await enterClinic(owner, records.clinic.id, async ({ workspace }) => {
    await receivePage(workspace, page);
    await cacheEntitlement(workspace, subscriptionOf(records.clinic, workspace.clock.now()));
  });
  admitOwner(owner, records.owner.id);
}

export async function reauthenticate(password: string): Promise<void> {
  const { connect, identity } = requireSession().workspace;
  const at = device.moment();
  try {
    takeGrant({ ...(await authApi.reauthenticate(await connect(), password)), at });
  } catch (error) {
    // The same password renews a sign-in that the server has ended.
    if (!isProblem(error, 'unauthorized')) throw error;
    await signInAgain(identity, password);
  }
}

const signInAgain = (
  { serverUrl, ownerEmail }: Session['workspace']['identity'],
  password: string,
) => signInOwner({ serverUrl, email: ownerEmail, password, sameClinicOnly: true });

export async function replaceForgottenPin(
  ownerId: string,
  password: string,
  pin: string,
): Promise<void> {
  const { sync, workspace } = requireSession();
  const owner = await signInAgain(workspace.identity, password);
  await resetPin({ sync, grant: owner.grant }, ownerId, pin);
  admitOwner(owner, ownerId);
}

export async function signOutOwner(): Promise<void> {
  requireGrant();
  const { sync } = requireSession();
  await signOut(await Installation.open(device), sync).finally(reopenClinic);
  await dropPhotoCopies();
}

export const requireOwner = (): Owner => ({ sync: requireSession().sync, grant: requireGrant() });
