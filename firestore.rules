rules_version = '2';

// A path with no rule is denied to every client; only functions read and write it.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isOptionalNumber(value) {
      return value == null || value is number;
    }

    function isRoundedCoordinate(value, limit) {
      return value is number && math.abs(value) <= limit && value == math.round(value * 10) / 10.0;
    }

    function isOptionalMediaKey(value, uid) {
      return value == null || (isText(value, 200) && value.split(':')[0] == uid);
    }

    function isOptionalLure(lure) {
      return lure == null || (
        hasExactKeys(lure, ['name', 'lureTypeId', 'color'])
        && isText(lure.name, 120)
        && isOptionalText(lure.lureTypeId, 60)
        && isText(lure.color, 120)
      );
    }

    function isConditionSnapshot(conditions) {
      return hasExactKeys(conditions, [
          'airTempC', 'waterClarity', 'windKph', 'windDirectionDeg', 'pressureHpa',
          'pressureTrend', 'cloudPct', 'source'
        ])
        && isOptionalNumber(conditions.airTempC)
        && conditions.waterClarity in [null, 'clear', 'stained', 'muddy']
        && isOptionalNumber(conditions.windKph)
        && isOptionalNumber(conditions.windDirectionDeg)
        && isOptionalNumber(conditions.pressureHpa)
        && conditions.pressureTrend in [null, 'falling', 'steady', 'rising']
        && isOptionalNumber(conditions.cloudPct)
        && conditions.source in [null, 'primary', 'nws', 'cache'];
    }

    match /users/{uid} {
      function isProfile(profile) {
        return isText(profile.displayName, 30)
          && profile.displayName.size() >= 2
          && isText(profile.searchName, 90)
          && profile.units in ['metric', 'imperial']
          && profile.createdAt is int;
      }

      allow read: if isSignedIn();
      allow create: if isOwner(uid)
        && hasExactKeys(request.resource.data, ['displayName', 'searchName', 'units', 'createdAt'])
        && isProfile(request.resource.data);
      allow update: if isOwner(uid)
        && changesOnly(['displayName', 'searchName', 'units'])
        && isProfile(request.resource.data);

      // A synced document wraps the record's fields, which are null once the record is deleted.
      function isSyncedDocument(document) {
        return hasExactKeys(document, ['fields', 'updatedAt', 'writtenAt'])
          && document.updatedAt is int
          && document.writtenAt == request.time
          && (resource == null || document.updatedAt >= resource.data.updatedAt);
      }

      match /catches/{catchId} {
        function isOptionalArea(area) {
          return area == null || (
            hasExactKeys(area, ['lat', 'lon'])
            && isRoundedCoordinate(area.lat, 90)
            && isRoundedCoordinate(area.lon, 180)
          );
        }

        function isCatch(fields) {
          return hasExactKeys(fields, [
              'speciesId', 'customSpeciesName', 'aiConfidence', 'lengthCm', 'lengthSource',
              'weightKg', 'waterTempC', 'depthM', 'isReleased', 'tackleItemId', 'lure', 'caughtAt',
              'timeZone', 'utcOffsetMinutes', 'conditions', 'notes', 'photoKey', 'mediaKey',
              'shared', 'caption', 'sharedArea'
            ])
            && isOptionalText(fields.speciesId, 60)
            && isOptionalText(fields.customSpeciesName, 120)
            && isOptionalNumber(fields.aiConfidence)
            && isOptionalNumber(fields.lengthCm)
            && fields.lengthSource in [null, 'measured', 'estimated']
            && isOptionalNumber(fields.weightKg)
            && isOptionalNumber(fields.waterTempC)
            && isOptionalNumber(fields.depthM)
            && fields.isReleased in [null, true, false]
            && isOptionalText(fields.tackleItemId, 80)
            && isOptionalLure(fields.lure)
            && fields.caughtAt is int
            && isText(fields.timeZone, 60)
            && fields.utcOffsetMinutes is int
            && isConditionSnapshot(fields.conditions)
            && isText(fields.notes, 2000)
            && isOptionalText(fields.photoKey, 80)
            && isOptionalMediaKey(fields.mediaKey, uid)
            && fields.shared is bool
            && isText(fields.caption, 500)
            && isOptionalArea(fields.sharedArea);
        }

        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isSyncedDocument(request.resource.data)
          && (request.resource.data.fields == null || isCatch(request.resource.data.fields));
      }

      match /tackleItems/{tackleItemId} {
        function isTackleItem(fields) {
          return hasExactKeys(fields, [
              'lureProductId', 'name', 'lureTypeId', 'color', 'quantity', 'addedAt'
            ])
            && isOptionalText(fields.lureProductId, 200)
            && isText(fields.name, 120)
            && isText(fields.lureTypeId, 60)
            && isText(fields.color, 120)
            && fields.quantity is int
            && fields.quantity >= 0
            && fields.addedAt is int;
        }

        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isSyncedDocument(request.resource.data)
          && (request.resource.data.fields == null || isTackleItem(request.resource.data.fields));
      }
    }
  }
}
