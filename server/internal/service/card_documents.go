package service

import (
	"context"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// PreviewCard returns the card that a link made from input would show. It stores nothing.
func (s *Service) PreviewCard(ctx context.Context, userID uuid.UUID, input model.ShareLinkInput) (view model.CardView, err error) {
	if err := input.Validate(); err != nil {
		return view, err
	}
	guide, err := s.store.LoadGuide(ctx, userID)
	if err != nil {
		return view, err
	}
	now := s.clock.Now()
	link, err := model.NewShareLink(userID, input, guide, now)
	if err != nil {
		return view, err
	}
	view = model.NewCardView(link, model.BuildSnapshot(guide, link.Selection), now)
	view.DoseStatuses, err = s.loadDoseStatuses(ctx, userID, view.Snapshot.Children, now)
	return view, err
}

// GetPrintView returns the whole guide for paper. It has no dose times, which would go stale there.
func (s *Service) GetPrintView(ctx context.Context, userID uuid.UUID, includeCodes bool) (model.CardView, error) {
	guide, err := s.store.LoadGuide(ctx, userID)
	if err != nil {
		return model.CardView{}, err
	}
	return model.CardView{Now: s.clock.Now(), Snapshot: model.BuildPrintSnapshot(guide, includeCodes)}, nil
}
