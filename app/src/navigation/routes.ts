// Every screen and its deep link. A path must not start with one that the
// server answers itself: api, healthz, p, calendar or about.
import {appLinks} from '@group-fitness/domain/links';
import {AlbumScreen} from '../screens/Album/AlbumScreen';
import {AttendanceReportScreen} from '../screens/AttendanceReport/AttendanceReportScreen';
import {BlockedPeopleScreen} from '../screens/BlockedPeople/BlockedPeopleScreen';
import {CalendarFeedScreen} from '../screens/CalendarFeed/CalendarFeedScreen';
import {ClassScreen} from '../screens/Class/ClassScreen';
import {ClassAttendanceScreen} from '../screens/ClassAttendance/ClassAttendanceScreen';
import {RequestsScreen} from '../screens/Community/RequestsScreen';
import {ConfirmEmailScreen} from '../screens/ConfirmEmail/ConfirmEmailScreen';
import {CreateTribeScreen} from '../screens/CreateTribe/CreateTribeScreen';
import {EditProfileScreen} from '../screens/EditProfile/EditProfileScreen';
import {MyFeesScreen} from '../screens/Fees/MyFeesScreen';
import {InboxScreen} from '../screens/Inbox/InboxScreen';
import {JoinTribeScreen} from '../screens/JoinTribe/JoinTribeScreen';
import {DeleteAccountScreen} from '../screens/Leaving/DeleteAccountScreen';
import {EditWorkoutScreen} from '../screens/LogWorkout/EditWorkoutScreen';
import {LogWorkoutScreen} from '../screens/LogWorkout/LogWorkoutScreen';
import {
  EmailLinkScreen,
  ForgotPasswordScreen,
} from '../screens/MagicLink/AskForLinkScreen';
import {MagicLinkScreen} from '../screens/MagicLink/MagicLinkScreen';
import {MemberRecordScreen} from '../screens/MemberRecord/MemberRecordScreen';
import {ComposeScreen} from '../screens/Messages/ComposeScreen';
import {MessagesScreen} from '../screens/Messages/MessagesScreen';
import {EditMixScreen} from '../screens/Mixes/EditMixScreen';
import {OfferScreen} from '../screens/Offer/OfferScreen';
import {
  ChangePasswordScreen,
  NewPasswordScreen,
} from '../screens/Password/PasswordScreen';
import {PlanScreen} from '../screens/Plan/PlanScreen';
import {PollScreen} from '../screens/Poll/PollScreen';
import {NewPollScreen} from '../screens/Polls/NewPollScreen';
import {PollsScreen} from '../screens/Polls/PollsScreen';
import {PostPhotoScreen} from '../screens/PostPhoto/PostPhotoScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import {MonthScreen} from '../screens/Progress/MonthScreen';
import {ProgressScreen} from '../screens/Progress/ProgressScreen';
import {PreviewScreen} from '../screens/PublicProfile/PreviewScreen';
import {ReportedPhotoScreen} from '../screens/ReportedPhoto/ReportedPhotoScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {SignUpScreen} from '../screens/SignUp/SignUpScreen';
import {TodayScreen} from '../screens/Today/TodayScreen';
import {TribeScreen} from '../screens/Tribe/TribeScreen';
import {TribeAdminScreen} from '../screens/TribeAdmin/TribeAdminScreen';
import {TribeSettingsScreen} from '../screens/TribeSettings/TribeSettingsScreen';

export const homeTabs = {
  Today: {screen: TodayScreen, linking: ''},
  Progress: {screen: ProgressScreen, linking: 'progress'},
  Tribe: {screen: TribeScreen, linking: 'tribe'},
  Profile: {screen: ProfileScreen, linking: 'profile'},
};

export const signedOutScreens = {
  SignIn: {screen: SignInScreen, linking: 'sign-in'},
  SignUp: {screen: SignUpScreen, linking: 'sign-up'},
  EmailLink: {screen: EmailLinkScreen, linking: 'email-link'},
};

/** Shown whether or not anyone is signed in. */
export const openScreens = {
  MagicLink: {screen: MagicLinkScreen, linking: appLinks.magicLink},
  ForgotPassword: {screen: ForgotPasswordScreen, linking: 'forgot-password'},
};

/** These open over Home. */
export const signedInScreens = {
  // My account
  ConfirmEmail: {screen: ConfirmEmailScreen, linking: appLinks.confirmEmail},
  ChangePassword: {screen: ChangePasswordScreen, linking: 'password'},
  NewPassword: {screen: NewPasswordScreen, linking: 'new-password'},
  EditProfile: {screen: EditProfileScreen, linking: 'edit-profile'},
  PublicProfile: {screen: PreviewScreen, linking: 'my-public-profile'},
  CalendarFeed: {screen: CalendarFeedScreen, linking: 'booked-classes-feed'},
  Inbox: {screen: InboxScreen, linking: 'inbox'},
  Plan: {screen: PlanScreen, linking: 'plan'},
  DeleteAccount: {screen: DeleteAccountScreen, linking: 'delete-account'},

  // Progress
  Month: {screen: MonthScreen, linking: 'months/:month'},
  LogWorkout: {screen: LogWorkoutScreen, linking: 'log-workout'},
  EditWorkout: {screen: EditWorkoutScreen, linking: 'workouts/:date/:id'},

  // Being in a tribe
  JoinTribe: {screen: JoinTribeScreen, linking: `${appLinks.invitation}?`},
  Messages: {screen: MessagesScreen, linking: 'messages'},
  Compose: {screen: ComposeScreen, linking: 'write/:kind/:id'},
  Polls: {screen: PollsScreen, linking: 'polls/:tribeId'},
  MyFees: {screen: MyFeesScreen, linking: 'my-fees'},
  BlockedPeople: {screen: BlockedPeopleScreen, linking: 'blocked-people'},

  // What a notice is about
  Class: {screen: ClassScreen, linking: 'classes/:classId'},
  Album: {screen: AlbumScreen, linking: 'classes/:classId/photos'},
  Poll: {screen: PollScreen, linking: 'polls/:tribeId/:pollId'},
  Offer: {screen: OfferScreen, linking: 'offers/:tribeId'},
  ReportedPhoto: {
    screen: ReportedPhotoScreen,
    linking: 'reported-photos/:tribeId/:photoId',
  },

  // Running a tribe
  CreateTribe: {screen: CreateTribeScreen, linking: 'new-tribe'},
  TribeAdmin: {screen: TribeAdminScreen, linking: 'admin/:tribeId/:tab?'},
  TribeSettings: {
    screen: TribeSettingsScreen,
    linking: 'tribe-settings/:tribeId',
  },
  MemberRecord: {
    screen: MemberRecordScreen,
    linking: 'members/:tribeId/:membershipId',
  },
  ClassAttendance: {
    screen: ClassAttendanceScreen,
    linking: 'classes/:classId/attendance',
  },
  AttendanceReport: {
    screen: AttendanceReportScreen,
    linking: 'attendance-report/:tribeId',
  },
  PostPhoto: {screen: PostPhotoScreen, linking: 'classes/:classId/post-photo'},
  NewPoll: {screen: NewPollScreen, linking: 'new-poll/:tribeId'},
  Requests: {screen: RequestsScreen, linking: 'requests/:tribeId'},
  EditMix: {screen: EditMixScreen, linking: 'mix/:tribeId/:mixId?'},
};
