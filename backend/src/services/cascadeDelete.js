import { AnalyticsEvent } from '../models/analyticsEvent.model.js';
import { Attendance } from '../models/attendance.model.js';
import { CoachMessage } from '../models/coachMessage.model.js';
import { Group } from '../models/group.model.js';
import { Import } from '../models/import.model.js';
import { Login } from '../models/login.model.js';
import { Match } from '../models/match.model.js';
import { Membership } from '../models/membership.model.js';
import { Season } from '../models/season.model.js';
import { ExerciseLog } from '../models/exerciseLog.model.js';
import { Tournament } from '../models/tournament.model.js';
import { User } from '../models/user.model.js';
import { VideoReview } from '../models/videoReview.model.js';
import { removePhotoFile } from './account/photoFiles.js';
import { removeClipsOf } from './video/clipFiles.js';

// Everything that goes with a group or an account is listed here.
const BY_GROUP_ID = [Attendance, CoachMessage, Import, Match, Membership, Season, Tournament];
const BY_USER_ID = [AnalyticsEvent, CoachMessage, Login, ExerciseLog, VideoReview];

export async function deleteGroupRecords(groupId, session) {
  for (const Model of BY_GROUP_ID) await Model.deleteMany({ groupId }, { session });
  await Group.deleteOne({ _id: groupId }, { session });
}

export async function deleteAccountRecords(userId, session) {
  for (const Model of BY_USER_ID) await Model.deleteMany({ userId }, { session });
  await User.deleteOne({ _id: userId }, { session });
}

/** Runs once the account's records are gone. */
export async function deleteAccountFiles(user, mediaDir) {
  await removePhotoFile(user.photoFile, mediaDir);
  await removeClipsOf(user._id, mediaDir);
}
