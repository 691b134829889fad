import { Membership } from '../../models/membership.model.js';
import { User } from '../../models/user.model.js';
import { signedOut } from '../../utils/HttpError.js';
import { markSetupChanged } from '../scorebook/writes.js';
import { changeAccount } from './lock.js';
import { photoUrlOf, removePhotoFile, storePhotoFile } from './photoFiles.js';

const SHOWN_IN_GROUPS = ['displayName', 'photoFile'];

export const userView = (user) => ({
  id: user._id,
  email: user.email,
  displayName: user.displayName,
  hand: user.hand,
  photoUrl: photoUrlOf(user.photoFile),
  createdAt: user.createdAt,
  analyticsConsent: user.analyticsConsent,
  trackingStatus: user.trackingStatus,
});

export async function readProfile(userId) {
  const user = await User.findById(userId).lean();
  if (!user) throw signedOut();
  return userView(user);
}

/** Gives the account as it was before the changes. */
const saveChanges = (userId, changes) =>
  changeAccount(userId, async (user, session) => {
    await User.updateOne({ _id: userId }, { $set: changes }, { session });
    if (SHOWN_IN_GROUPS.some((field) => field in changes && changes[field] !== user[field])) {
      const groupIds = await Membership.distinct('groupId', { playerId: userId }).session(session);
      await markSetupChanged(groupIds, session);
    }
    return user;
  });

export const changeProfile = async (userId, changes) =>
  userView({ ...(await saveChanges(userId, changes)), ...changes });

async function swapPhoto(userId, photoFile, mediaDir) {
  const before = await saveChanges(userId, { photoFile });
  await removePhotoFile(before.photoFile, mediaDir);
  return userView({ ...before, photoFile });
}

export async function setPhoto(userId, upload, mediaDir) {
  const photoFile = await storePhotoFile(upload, mediaDir);
  try {
    return await swapPhoto(userId, photoFile, mediaDir);
  } catch (error) {
    // After any other failure the change may have been committed, so the file has to stay.
    if (error.status === 401) await removePhotoFile(photoFile, mediaDir);
    throw error;
  }
}

export const clearPhoto = (userId, mediaDir) => swapPhoto(userId, null, mediaDir);
