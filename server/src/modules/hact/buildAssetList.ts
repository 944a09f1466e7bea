import {getEndOfLondonDay, joinLabelParts, OUTCOME_LABELS} from '@dewmark/domain';
import type {VerifiedSeal} from '../documents/source';
import {buildDewmarkReference, buildUprnReference} from './references';
import type {AssetList, Inspection} from './schemas';

function buildInspection(seal: VerifiedSeal, visitedAt: string): Inspection {
  const {survey, parentId} = seal;
  const {outcome, workItems} = survey.conclusion;
  return {
    DateTime: visitedAt,
    ConductedBy: {Name: seal.author.displayName},
    Report: [
      {
        Title: joinLabelParts(
          `Hazard survey, version ${seal.version}`,
          outcome && OUTCOME_LABELS[outcome],
        ),
        URI: `/surveys/${survey.id}/report`,
        CreationDateTime: seal.sealedAt,
        Reference: [
          buildDewmarkReference(seal.sealHash, 'Seal SHA-256'),
          buildDewmarkReference(survey.id, 'Survey'),
          buildDewmarkReference(seal.caseId, 'Case'),
          ...(parentId ? [buildDewmarkReference(parentId, 'Superseded survey')] : []),
        ],
      },
    ],
    Photo: survey.photos.map((photo, index) => ({
      Title: photo.caption || `Photo ${index + 1}`,
      URI: `/photos/${photo.id}`,
      CreationDateTime: photo.takenAt,
      Reference: [buildDewmarkReference(photo.sha256, 'SHA-256')],
    })),
    FutureAction: workItems.map(({roomName, description, targetFinishDate}) => ({
      ItemName: joinLabelParts(roomName, description),
      Deadline: targetFinishDate ? getEndOfLondonDay(targetFinishDate) : undefined,
    })),
  };
}

export function buildAssetList(seal: VerifiedSeal, visitedAt: string): AssetList {
  const references = [buildUprnReference(seal.uprn)];
  return {
    Site: [{Property: [{Name: seal.address, Reference: references}]}],
    Asset: [
      {
        Name: 'Dwelling',
        Reference: references,
        ServiceAssessmentOrInspection: [buildInspection(seal, visitedAt)],
      },
    ],
  };
}
