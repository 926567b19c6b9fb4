import compact from 'lodash/compact';
import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import uniq from 'lodash/uniq';

import { hasErrorCode } from '@/services/api/api-error';
import type { AppThunk, RootState } from '@/store';
import { selectCharacters } from '@/store/characters';
import { rejectPortrait } from '@/store/sync/activity';
import type { CallServer } from '@/store/sync/connection';
import { incrementPortraitRevision } from '@/store/sync/portraits-status';
import { setPortraitUploaded } from '@/store/sync/slice';

/** The portraits of characters and of their recoverable versions. */
export function selectUsedPortraitIds(state: RootState): string[] {
  const owners = [...selectCharacters(state), ...state.sync.recoverableVersions];
  return uniq(compact(owners.map(({ portraitId }) => portraitId)));
}

/** Whether a character, a recoverable version or a stored value that failed to load refers to `portraitId`. */
export function selectIsPortraitReferenced(state: RootState, portraitId: string): boolean {
  return (
    selectUsedPortraitIds(state).includes(portraitId) ||
    state.storageStatus.unreadableValues.some(({ rawValue }) => rawValue.includes(portraitId))
  );
}

export function uploadPortraits(callServer: CallServer): AppThunk<Promise<void>> {
  return async (dispatch, getState, { portraits }) => {
    const state = getState();
    const skippedIds = [...state.sync.uploadedPortraitIds, ...state.syncActivity.rejectedPortraitIds];
    for (const portraitId of difference(selectUsedPortraitIds(state), skippedIds)) {
      const jpegBase64 = await portraits.read(portraitId);
      if (jpegBase64 === undefined) continue;
      try {
        await callServer((api, token) => api.uploadPortrait(token, portraitId, jpegBase64));
        dispatch(setPortraitUploaded({ portraitId, isUploaded: true }));
      } catch (error) {
        const isRefused = hasErrorCode(
          error,
          'image_invalid',
          'image_too_large',
          'payload_too_large',
          'portrait_limit_reached',
          'not_found',
        );
        if (!isRefused) throw error;
        dispatch(rejectPortrait(portraitId));
      }
    }
  };
}

export function downloadPortraits(callServer: CallServer): AppThunk<Promise<void>> {
  return async (dispatch, getState, { portraits }) => {
    for (const portraitId of difference(selectUsedPortraitIds(getState()), await portraits.listIds())) {
      try {
        await portraits.write(portraitId, await callServer((api, token) => api.downloadPortrait(token, portraitId)));
        dispatch(setPortraitUploaded({ portraitId, isUploaded: true }));
        dispatch(incrementPortraitRevision());
      } catch (error) {
        // The other device has not uploaded it yet. The next sync asks again.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
    }
  };
}

export function deleteUnusedServerPortraits(callServer: CallServer): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    // A record that this version cannot read may use any of them.
    if (!isEmpty(state.sync.unreadableRecords) || state.storageStatus.unreadableValues.length > 0) return;
    for (const portraitId of difference(state.sync.uploadedPortraitIds, selectUsedPortraitIds(state))) {
      await callServer((api, token) => api.deletePortrait(token, portraitId));
      dispatch(setPortraitUploaded({ portraitId, isUploaded: false }));
    }
  };
}

/** Run it at launch only: later, a file may be waiting for the record that is about to refer to it. */
export function removeUnusedPortraitFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { portraits }) => {
    const usedAtLaunchIds = selectUsedPortraitIds(getState());
    for (const portraitId of difference(await portraits.listIds(), usedAtLaunchIds)) {
      if (!selectIsPortraitReferenced(getState(), portraitId)) await portraits.remove(portraitId);
    }
  };
}
