package main

import (
	"embed"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"regexp"
	"time"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/internal/contract"
)

const cannedReplyDuration = 3 * time.Second

// cannedPlans holds model output for the sample pictures in apps/mobile/dev/samples.
// The boxes are those pictures' labelled regions, in the xyxy_1000 format.
//
//go:embed plans
var cannedPlans embed.FS

// userMessagePattern reads the preferences back from internal/planner/prompts/user.txt.
var userMessagePattern = regexp.MustCompile(`Topic hint: (\w+)\s+Step range: .*\((\w+) steps\)\s+Language: .*\((\w+)\)`)

// cannedModel is a Chat Completions endpoint that ignores the photo.
type cannedModel struct {
	modes         *modeStore
	replyDuration time.Duration
}

func (m cannedModel) ServeHTTP(writer http.ResponseWriter, httpRequest *http.Request) {
	mode := m.modes.getMode()
	output, err := selectOutput(httpRequest, mode)
	switch {
	case err != nil:
		slog.Error("no canned plan matches the request", "error", err)
		fakemodel.WriteError(writer, http.StatusBadRequest, err.Error())
	case mode == modeError:
		fakemodel.WriteError(writer, http.StatusInternalServerError, "generation mode is error")
	default:
		chunkInterval := m.replyDuration / time.Duration(fakemodel.CountTokens(output))
		fakemodel.Reply{Output: output, IsTokenized: true, ChunkInterval: chunkInterval}.ServeHTTP(writer, httpRequest)
	}
}

func selectOutput(httpRequest *http.Request, mode generationMode) (string, error) {
	request, err := fakemodel.ReadRequest(httpRequest)
	if err != nil {
		return "", err
	}
	groups := userMessagePattern.FindStringSubmatch(request.UserMessage)
	if groups == nil {
		return "", errors.New("user message does not match userMessagePattern")
	}
	topicHint, stepSize, language := contract.TopicHint(groups[1]), groups[2], groups[3]

	path := fmt.Sprintf("plans/%s.json", topicHint)
	switch {
	case mode == modeEmpty:
		path = "plans/empty.json"
	case topicHint == contract.TopicHintAuto || topicHint == contract.TopicHintTidy:
		path = fmt.Sprintf("plans/tidy/%s.%s.json", language, stepSize)
	}
	output, err := cannedPlans.ReadFile(path)
	return string(output), err
}
